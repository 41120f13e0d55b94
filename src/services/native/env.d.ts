/** react-native-dotenv replaces these imports with the values in `.env`. */
declare module '@env' {
  export const SERVER_URL: string | undefined;
  export const BUGSNAG_API_KEY: string | undefined;
}
