import type { FakeServer } from '../../dev/fake-server/fakeServer';

/**
 * Makes the fake server handle the next request to `route` and withhold the response.
 * Resolves, once that request is handled, to the function that releases the response.
 */
export function holdResponse(server: FakeServer, route: string) {
  const handler = server.routes[route]!;
  return new Promise<() => void>(resolve => {
    server.routes[route] = async request => {
      server.routes[route] = handler;
      const body = await handler(request);
      await new Promise<void>(releaseResponse => resolve(releaseResponse));
      return body;
    };
  });
}
