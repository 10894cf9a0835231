FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /tmp/caravan-load-*.tgz /tmp/
RUN npm install --no-audit --no-fund /tmp/caravan-load-*.tgz && rm /tmp/*.tgz
USER node
ENV NODE_ENV=production HOST=0.0.0.0
# Without this, glibc keeps the memory that photos were unpacked in.
ENV MALLOC_MMAP_THRESHOLD_=131072
ENTRYPOINT ["/app/node_modules/.bin/caravan-load"]
CMD ["serve"]
