const http = require('http');
const sirv = require('sirv');

/** Serves a folder on the loopback address. Port 0 takes any free port. */
const serveFolder = (folder, port) =>
  new Promise((resolve, reject) => {
    const server = http.createServer(sirv(folder, {etag: true}));
    server.once('error', reject);
    server.listen(port, '127.0.0.1', () =>
      resolve({server, url: `http://127.0.0.1:${server.address().port}/`}),
    );
  });

module.exports = {serveFolder};
