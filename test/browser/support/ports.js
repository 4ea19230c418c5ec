// The browser tests' ports. The defaults differ from those of `npm run dev`, so both can run at once.
export const PORT = Number(process.env.PORT || 4010);
export const APP_PORT = Number(process.env.APP_PORT || 8091);
