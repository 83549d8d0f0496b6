// A phone keeps the size of a covered screen, so its lists need no pause.
export { Fragment as default } from 'react';
