import dynamic from 'next/dynamic';
import Head from 'next/head';

import app from '../app.json';

// Skia's web build reads CanvasKit as it is imported, so that loads first.
const App = dynamic(
  async () => {
    const {loadCanvasKit} = await import('../lib/platform/canvaskit.web');
    await loadCanvasKit();
    return import(/* webpackPrefetch: true */ '../App');
  },
  {ssr: false},
);

const Home = () => (
  <>
    <Head>
      <title>{app.displayName}</title>
      <meta
        name="viewport"
        content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover"
      />
      <link rel="icon" href="data:," />
    </Head>
    <App />
  </>
);

export default Home;
