import { listenForCommands, postEvent } from './bridge';
import { ReaderPage } from './reader-page';

const page = new ReaderPage();
listenForCommands((command) => page.handleCommand(command));
postEvent({ type: 'pageStarted' });
