# NOT RUN: written without a Docker engine at hand. The tests cover the same steps, `npm pack` and
# an install of the tarball, outside a container.
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
# Both are public, and are built into the web app.
ARG MAPBOX_TOKEN
ARG SENTRY_DSN
RUN npm pack

FROM node:20-bookworm-slim
WORKDIR /opt/yvo
RUN --mount=from=build,source=/source,target=/source \
    npm install --ignore-scripts /source/yvo-*.tgz && npm cache clean --force
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 PATH=/opt/yvo/node_modules/.bin:$PATH
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["yvo"]
CMD ["serve"]
