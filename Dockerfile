FROM node:22-slim AS build
WORKDIR /waidkreis
COPY . .
ENV EXPO_NO_TELEMETRY=1
RUN npm ci && npm run build
# Leaves only what the backend needs to run. Despite --omit=dev, npm follows the backend's devDependency on the dev
# workspace and installs the app's packages, so the devDependencies are deleted first.
RUN rm -rf node_modules */node_modules \
  && npm pkg delete devDependencies --workspace backend \
  && npm ci --omit=dev --workspace backend

FROM node:22-slim
WORKDIR /waidkreis
COPY --from=build /waidkreis/node_modules node_modules
COPY --from=build /waidkreis/backend backend
COPY --from=build /waidkreis/app/dist app/dist
COPY legal legal
RUN mkdir /media-files && chown node /media-files
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIR=/media-files
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1024", "backend/dist/main.js"]
