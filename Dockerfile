FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --include=dev --ignore-scripts && npm pack --pack-destination /tmp

FROM node:24-slim
WORKDIR /opt/hr-task-approval
COPY --from=build /tmp/hr-task-approval-*.tgz ./package.tgz
RUN npm init -y && npm install --ignore-scripts ./package.tgz \
  && npm cache clean --force && install -d -o node -m 700 /data
ENV HOST=0.0.0.0 DATA_DIR=/data PATH=/opt/hr-task-approval/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["hr-task-approval"]
CMD ["serve"]
