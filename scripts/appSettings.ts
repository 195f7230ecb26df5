/** Lists what is wrong with the text of the app's settings file, never quoting a value. */
export function findSettingsProblems(text: string, release: boolean): string[] {
  const problems: string[] = [];
  let apiUrl = '';

  text.split(/\r\n?|\n/).forEach((line, index) => {
    const setting = /^API_URL=(["']?)(\S*?)\1$/.exec(line);
    if (setting) {
      apiUrl = setting[2] ?? '';
    } else if (!/^\s*(#|$)/.test(line)) {
      problems.push(
        `line ${index + 1} is not API_URL=<address>. Anyone can read this file out of the app, so it may hold nothing else.`,
      );
    }
  });

  const protocols = release ? ['https:'] : ['https:', 'http:'];
  const address = URL.canParse(apiUrl) ? new URL(apiUrl) : null;
  if (!address || !protocols.includes(address.protocol)) {
    problems.push(`API_URL must start with ${protocols.join('// or ')}//.`);
  } else if (address.username || address.password) {
    problems.push('API_URL may not hold a user name or a password.');
  }
  return problems;
}
