# The server's image. Build it from the repository root: docker build --tag pinproof-server .

FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY .cargo .cargo
COPY server server
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/server/target \
    cargo build --release --locked --manifest-path server/Cargo.toml --bin pinproof-server \
    && cp server/target/release/pinproof-server /usr/local/bin/

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --no-create-home pinproof \
    && install --directory --owner pinproof /var/lib/pinproof
COPY --from=build /usr/local/bin/pinproof-server /usr/local/bin/
# The binary embeds these fonts.
COPY server/fonts/licenses /usr/share/doc/pinproof-server/font-licenses

USER 10001
ENV LISTEN_ADDRESS=0.0.0.0:8080 STORAGE_DIRECTORY=/var/lib/pinproof
VOLUME /var/lib/pinproof
EXPOSE 8080
ENTRYPOINT ["pinproof-server"]
CMD ["serve"]
