import { z } from 'zod';
import { ModelFault, REPLY_JSON_SCHEMA } from './reply.js';

// Room for a model that cannot be told not to think, and with the prompt inside Ollama's default
// context of 4,000 tokens.
const MAX_TOKENS = 2500;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });

const SETTING_AT_FAULT = {
  401: 'WRITER_KEY',
  403: 'WRITER_KEY',
  404: 'WRITER_URL and WRITER_MODEL',
};

/** Takes a server's address as its docs give it: the origin, the /v1 base or the whole endpoint. */
export function endpointOf(url) {
  const endpoint = new URL(url);
  const base = endpoint.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  endpoint.pathname = `${base || '/v1'}/chat/completions`;
  return endpoint;
}

const fault = (reason) => () => Promise.reject(new ModelFault(reason));

async function replyOf(response) {
  if (!response.ok) {
    await response.body?.cancel();
    const setting = SETTING_AT_FAULT[response.status];
    const advice = setting ? ` (check ${setting})` : '';
    throw new ModelFault(`refused the request with HTTP ${response.status}${advice}`);
  }
  const { choices } = await response
    .json()
    .then((json) => completionSchema.parse(json))
    .catch(fault('sent a reply that is not a chat completion'));
  const [{ message, finish_reason: reason }] = choices;
  return { text: message.content ?? '', cutShort: reason === 'length' };
}

/** A function that asks the operator's chat-completions server, and gives `{text, cutShort}`. */
export function chatServerAt({ url, model, key }) {
  const endpoint = endpointOf(url);
  // Ollama's way to turn thinking off. Some servers and models refuse the value.
  let effort = 'none';

  const post = (body, signal) =>
    fetch(endpoint, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(key && { authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify(body),
      // A redirect could take the key to another server.
      redirect: 'manual',
      signal,
    }).catch(fault('could not be reached'));

  return async function ask({ messages, seed, signal }) {
    const body = {
      model,
      messages,
      // llama.cpp and Ollama enforce only this nested form, and ignore the flat one silently.
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'chapter', strict: true, schema: REPLY_JSON_SCHEMA },
      },
      // llama.cpp's and vLLM's way to turn thinking off.
      chat_template_kwargs: { enable_thinking: false },
      max_tokens: MAX_TOKENS,
      temperature: 0.8,
      seed,
    };
    const sentEffort = effort;
    const response = await post({ ...body, reasoning_effort: effort }, signal);
    if (!sentEffort || ![400, 422].includes(response.status)) return replyOf(response);

    await response.body?.cancel();
    const reply = await replyOf(await post(body, signal));
    effort = undefined;
    return reply;
  };
}
