import NextApp from 'next/app';

import './page.css';

export default NextApp;
