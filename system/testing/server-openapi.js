/** Each call of an OpenAPI description, as `{name, method, path, parameters, bodySchema}`. */
export const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, { parameters = [], requestBody }]) => ({
      name: `${verb.toUpperCase()} ${path}`,
      method: verb.toUpperCase(),
      path,
      parameters,
      bodySchema: requestBody?.content['application/json']?.schema,
    })),
  );

const encode = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** The operation's path and query, with those of `values` that it has a parameter for. */
export function urlOf({ path, parameters }, values) {
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && values[parameter.name] !== undefined)
    .map(({ name }) => `${name}=${encode(values[name])}`);
  return `${path.replace(/\{(\w+)\}/g, (_, name) => encode(values[name] ?? ''))}?${query.join('&')}`;
}
