FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build
RUN mv dist /app && cd /app && npm install

FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIR=/data/media
RUN install -d -o node -g node /data/media
WORKDIR /app
COPY --from=build /app .
USER node
VOLUME /data/media
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=30s \
  CMD node -e "fetch('http://127.0.0.1:$PORT/api/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
# Not through npm, so that SIGTERM reaches the server.
CMD ["node", "server/main.js"]
