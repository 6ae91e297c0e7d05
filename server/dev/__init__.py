"""Development tools that `npm run dev` and the end-to-end tests run. Not part of a deployment."""
