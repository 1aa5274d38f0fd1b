mod account;
mod magic_links;
mod passwords;
mod rate_limits;
mod sessions;
