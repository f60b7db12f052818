import { z } from 'zod';
import { ModelFault } from './reply.js';

// Room for a chapter's ids and talk several times over, and well inside Ollama's default context.
const MAX_TOKENS = 800;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });

/** Takes a server's address as its docs give it: the origin, the /v1 base or the whole endpoint. */
export function endpointOf(url) {
  const endpoint = new URL(url);
  const base = endpoint.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  endpoint.pathname = `${base || '/v1'}/chat/completions`;
  return endpoint;
}

const fault = (reason) => () => Promise.reject(new ModelFault(reason));

/** A model behind a chat-completions server that the operator runs. */
export function openRemoteModel({ url, name }) {
  const endpoint = endpointOf(url);

  async function ask({ system, user, schema, seed, signal }) {
    const body = {
      model: name,
      messages: [
        { role: 'system', content: system },
        { role: 'user', content: user },
      ],
      // llama.cpp and Ollama enforce only this nested form, and ignore the flat one silently.
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'chapter', strict: true, schema: z.toJSONSchema(schema) },
      },
      max_tokens: MAX_TOKENS,
      temperature: 0.8,
      seed,
    };
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal,
    }).catch(fault('could not be reached'));
    if (!response.ok) throw new ModelFault(`refused the request with HTTP ${response.status}`);
    const { choices } = await response
      .json()
      .then((json) => completionSchema.parse(json))
      .catch(fault('sent a reply that is not a chat completion'));
    const [{ message, finish_reason: reason }] = choices;
    return { text: message.content ?? '', cutShort: reason === 'length' };
  }

  return { canTalk: true, tokenBudget: Infinity, ask, close: async () => {} };
}
