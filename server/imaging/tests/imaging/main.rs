mod fixtures;
mod logo;
mod photo;
