// Android and browsers can stack modals.
export { default } from './FullScreenModal';
