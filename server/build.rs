fn main() {
    // `sqlx::migrate!` embeds the migrations, but cannot tell Cargo that one was added.
    println!("cargo:rerun-if-changed=migrations");
}
