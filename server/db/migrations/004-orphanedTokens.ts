export const orphanedTokens = `
create table orphaned_tokens (
  token_hash text primary key,
  expires_at timestamptz not null
);
`;
