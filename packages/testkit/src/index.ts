export * from './chromium';
export * from './mailbox';
export * from './object-store';
export * from './postgres';
export * from './push-records';
export * from './scratch';
export * from './server-process';
export * from './touch';
