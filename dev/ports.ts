export const API_PORT = Number(process.env.PORT ?? 4000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
export const APP_ORIGIN = `http://localhost:${APP_PORT}`;
