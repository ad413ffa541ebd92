import {Head, Html, Main, NextScript} from 'next/document';

const Page = () => (
  <Html lang="en">
    <Head />
    <body>
      <Main />
      <NextScript />
    </body>
  </Html>
);

export default Page;
