import { getLlama, LlamaChat, LlamaLogLevel, resolveChatWrapper, TokenBias } from 'node-llama-cpp';
import { answerRequests } from '../models/model-process.js';

const CONTEXT_TOKENS = 2048;
const MAX_TOKENS = 200;

let llama;
let chat;
let tokenBias;

async function load({ path, threads, chatFormat = 'auto', firstLineBias }) {
  llama = await getLlama({
    gpu: false,
    build: 'never',
    maxThreads: threads,
    logLevel: LlamaLogLevel.disabled,
  });
  const model = await llama.loadModel({ modelPath: path });
  const context = await model.createContext({ contextSize: CONTEXT_TOKENS, threads });
  const chatWrapper = resolveChatWrapper(model, { type: chatFormat });
  chat = new LlamaChat({ contextSequence: context.getSequence(), chatWrapper });
  tokenBias = firstLineBias && TokenBias.for(model).set('1', { logit: firstLineBias });
  return {};
}

const tokensUsed = ({ usedInputTokens, usedOutputTokens }) => usedInputTokens + usedOutputTokens;

async function complete({ system, user, grammar, seed, endsAt }) {
  const before = tokensUsed(chat.sequence.tokenMeter);
  const history = [
    { type: 'system', text: system },
    { type: 'user', text: user },
  ];
  const { response, metadata } = await chat.generateResponse(history, {
    grammar: await llama.createGrammar({ grammar }),
    maxTokens: MAX_TOKENS,
    temperature: 1,
    tokenBias,
    repeatPenalty: false,
    seed,
    signal: AbortSignal.timeout(Math.max(1, Math.ceil(endsAt - Date.now()))),
    stopOnAbortSignal: true,
  });
  return {
    text: response,
    cutShort: ['maxTokens', 'abort'].includes(metadata.stopReason),
    tokens: tokensUsed(chat.sequence.tokenMeter) - before,
  };
}

answerRequests((request) => (request.load ? load(request.load) : complete(request.question)));
