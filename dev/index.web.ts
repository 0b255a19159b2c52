// The dev entry for a browser.
import { browserLocalPersistence } from 'firebase/auth';
import { addressesOfApp } from './addresses';
import { browserServices } from './browser';
import { standInForBackButton } from './browser/backButton';
import { startApp } from './startApp';

const stack = addressesOfApp(location.host);

document.getElementById('inbox')?.setAttribute('href', stack.url('inbox'));
standInForBackButton();
startApp(stack, browserServices, browserLocalPersistence);
