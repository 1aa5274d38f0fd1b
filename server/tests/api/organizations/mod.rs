mod invites;
mod joining;
mod members;
mod profiles;
mod settings;
