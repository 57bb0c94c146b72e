/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createHttpApiClient} from './httpApiClient';

let server;

async function createClient(status, body) {
  server = createServer((_request, response) =>
    response.writeHead(status, {Connection: 'close'}).end(JSON.stringify(body)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpApiClient(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  server.close();
});

it("returns no places for the API's 404", async () => {
  const client = await createClient(404, {
    code: 'not_found',
    message: 'No match',
  });

  expect(await client.searchPlaces('zzz')).toEqual([]);
});

it.each([
  ["a proxy's 404", 404, '<html>'],
  ['a 500', 500, {code: 'error', message: 'Failure'}],
  ['a malformed reply', 200, {name: 'London'}],
])('rejects %s', async (_name, status, body) => {
  const client = await createClient(status, body);

  await expect(client.searchPlaces('london')).rejects.toThrow();
});
