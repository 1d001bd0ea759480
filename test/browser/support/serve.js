import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves an exported build on a free local port. `intercept` may answer a request first. */
export async function serve(folder, intercept = (request, response, next) => next()) {
  const files = sirv(folder, { etag: true });
  const server = createServer((request, response) =>
    intercept(request, response, () => files(request, response)),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
