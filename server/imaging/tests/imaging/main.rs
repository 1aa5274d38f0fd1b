mod fixtures;
mod logo;
mod markup;
mod photo;
