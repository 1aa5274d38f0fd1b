//! Tests of the built-in engine and the validator, which need no database.

mod evaluation;
mod rules;
mod validator;
