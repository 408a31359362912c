create table installation (
  only_row boolean primary key default true check (only_row),
  secret_hash text not null
);
