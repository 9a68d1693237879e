// What a browser gets in place of the app when the server was started without a web build.
export const NO_BUILD_PAGE = `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trefoil is not built yet</title>
  </head>
  <body style="font: 1rem/1.5 system-ui, sans-serif; max-width: 34rem; margin: 4rem auto; padding: 0 1.25rem">
    <main>
      <h1>The web app is not built yet</h1>
      <p>Run <code>npm run build:web</code> in the project's folder, then reload this page.</p>
      <p>The <a href="/openapi.json">API</a> is running, and phones can use it meanwhile.</p>
    </main>
  </body>
</html>
`;
