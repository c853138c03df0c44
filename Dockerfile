FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /opt/multisport ./multisport-*.tgz

FROM node:22-slim
COPY --from=build /opt/multisport /opt/multisport
RUN install -d -m 700 -o node -g node /data
ENV PATH=/opt/multisport/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["multisport"]
