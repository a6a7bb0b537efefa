export { InboxScreen } from './components/InboxScreen';
export { NoticeListener } from './components/NoticeListener';
export { InboxButton } from './components/InboxButton';
