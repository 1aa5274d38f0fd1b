mod audit;
mod changes;
mod conflicts;
mod follow_up;
mod markup;
mod membership;
mod mutations;
mod validation;
