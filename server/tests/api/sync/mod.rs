mod audit;
mod changes;
mod conflicts;
mod membership;
mod mutations;
mod validation;
