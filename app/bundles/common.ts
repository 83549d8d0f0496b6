// The screens that families and staff share.
export * as About from '../account/about';
export * as Settings from '../account/settings/settings';
export * as Calendar from '../common/calendar/calendar';
export * as Links from '../common/links/links';
export * as News from '../common/news/news';
export * as NewsItem from '../common/news/news-item';
export * as RecordYear from '../common/record-book/record-year';
export * as Messages from '../inbox/messages/messages';
export * as NewExcuse from '../inbox/messages/new-excuse';
export * as NewMessage from '../inbox/messages/new-message';
export * as Thread from '../inbox/messages/thread';
export * as Notifications from '../inbox/notifications/notifications';
export * as More from '../shell/more';
