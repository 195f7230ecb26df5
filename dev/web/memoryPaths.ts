/** Where the dev command gives the in-memory `Api` its content, and takes its mail to print. */
export const CONTENT_PATH = '/memory/content.json';
export const MAIL_PATH = '/memory/mail';
