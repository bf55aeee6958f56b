const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { findStaticFile } = require('./staticFiles');

function serveStaticFiles(metroMiddleware) {
  return (request, response, next) => {
    const file = findStaticFile(request.url);
    if (!file) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', file.mimeType);
    return fs.createReadStream(file.path).pipe(response);
  };
}

/** The preview's only mapping is the renderer. Stand-ins are passed to `<App>` by index.tsx. */
function resolveRequest(context, moduleName, platform) {
  const webContext = { ...context, preferNativePlatform: false };
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(webContext, webModuleName, platform);
}

const defaultConfig = getDefaultConfig(path.resolve(__dirname, '..'));

function reportEvent(event) {
  defaultConfig.reporter.update(event);
  if (event.type === 'server_listening') {
    const address = `http://${event.address}:${event.port}/`;
    console.log(`Wearworth preview: ${address}\nWith sample data:  ${address}?sample=demo`);
  }
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: serveStaticFiles },
  reporter: { update: reportEvent },
});
