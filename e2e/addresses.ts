/** The journeys use four consecutive ports, apart from those of `npm run dev`. */
const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 8100);

export const PORTS = {
  preview: FIRST_PORT,
  server: FIRST_PORT + 1,
  fakeBackend: FIRST_PORT + 2,
  developmentPreview: FIRST_PORT + 3,
};

export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const SERVER_URL = `http://127.0.0.1:${PORTS.server}`;
export const FAKE_BACKEND_URL = `http://127.0.0.1:${PORTS.fakeBackend}`;
export const DEVELOPMENT_PREVIEW_URL = `http://127.0.0.1:${PORTS.developmentPreview}`;
