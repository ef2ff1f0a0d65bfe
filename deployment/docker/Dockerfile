# The build context is the repository root.

FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY backend/package.json backend/
COPY domain/package.json domain/
RUN npm ci --workspace backend --workspace domain --ignore-scripts
COPY babel.config.js ./
COPY backend/src backend/src
RUN npm run build && rm -r backend/src babel.config.js
RUN npm ci --workspace backend --workspace domain --ignore-scripts --omit dev

FROM node:24-bookworm-slim AS server
ENV NODE_ENV=production
# Decoding photos on several threads fragments glibc's default memory arenas.
ENV MALLOC_ARENA_MAX=2
WORKDIR /app
COPY --from=build /app ./
COPY domain/src domain/src
COPY database/migrations database/migrations
# A new volume mounted here inherits this owner.
RUN install --directory --owner node --group node /var/lib/badlo/photos
ENV PHOTO_DIR=/var/lib/badlo/photos
USER node
EXPOSE 3000
CMD ["node", "backend/dist/main.js"]
