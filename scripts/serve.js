#!/usr/bin/env node
const path = require('path');

const {serveFolder} = require('./static-site');

// A browser keeps drawings by address, so another port would show none of them.
const PORT = 4816;

serveFolder(path.join(__dirname, '../out'), PORT).then(
  ({url}) => console.log(`Pixel Art Drawing is at ${url}`),
  (error) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it: your drawings belong to that port.`
        : error.message,
    );
    process.exitCode = 1;
  },
);
