import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    // `client: false` makes every call name its client, which carries the session's device id.
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
  ],
});
