export interface BuildConfig {
  apiUrl: string;
  hasMapsKey: boolean;
}

const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** Validates the variables of `.env`. */
export function parseBuildConfig(
  variables: Record<string, string | undefined>,
  isDevelopment: boolean,
): BuildConfig {
  const apiUrl = variables.API_URL?.trim() || DEVELOPMENT_API_URL;
  if (!isDevelopment && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with "https://" in a release build, got "${apiUrl}"`,
    );
  }
  return {apiUrl, hasMapsKey: Boolean(variables.GOOGLE_MAPS_API_KEY?.trim())};
}
