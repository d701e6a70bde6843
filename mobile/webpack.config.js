const path = require('node:path');
const CompressionPlugin = require('compression-webpack-plugin');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const CssPlugin = require('mini-css-extract-plugin');
const TerserPlugin = require('terser-webpack-plugin');
const { DefinePlugin } = require('webpack');
const { GenerateSW } = require('workbox-webpack-plugin');

// Published with JSX in them.
const untranspiled =
  /node_modules[\\/]react-native-(modal|animatable|circular-progress)[\\/]/;
const compressible = /\.(js|mjs|css|wasm|ttf)$/;
const extensions = ['.tsx', '.ts', '.js'];

function swc(parser) {
  return {
    loader: 'swc-loader',
    options: {
      jsc: {
        target: 'es2022',
        parser,
        transform: { react: { runtime: 'automatic' } },
      },
    },
  };
}

function precompression() {
  return [
    new CompressionPlugin({ test: compressible }),
    new CompressionPlugin({
      test: compressible,
      algorithm: 'brotliCompress',
      filename: '[path][base].br',
      compressionOptions: {
        params: { [require('node:zlib').constants.BROTLI_PARAM_QUALITY]: 9 },
      },
    }),
  ];
}

module.exports = ({ live }, { mode, outputPath }) => {
  const isProduction = mode === 'production';
  return {
    context: __dirname,
    entry: './index.web.js',
    // The default for development evaluates strings, which the content security policy forbids.
    devtool: false,
    cache: !isProduction && {
      type: 'filesystem',
      cacheDirectory: path.join(outputPath, '../.webpack'),
      buildDependencies: { config: [__filename] },
    },
    output: {
      publicPath: '/',
      filename: 'static/[name].[contenthash].js',
      assetModuleFilename: 'static/[name].[contenthash][ext]',
      clean: true,
    },
    resolve: {
      alias: {
        'react-native$': path.dirname(
          require.resolve('react-native-web/package.json'),
        ),
      },
      extensions: [
        ...extensions.map(extension => `.web${extension}`),
        ...extensions,
      ],
    },
    module: {
      rules: [
        { test: /\.m?js$/, resolve: { fullySpecified: false } },
        { test: /\.tsx$/, use: swc({ syntax: 'typescript', tsx: true }) },
        { test: /\.ts$/, use: swc({ syntax: 'typescript' }) },
        {
          test: /\.js$/,
          include: untranspiled,
          use: swc({ syntax: 'ecmascript', jsx: true }),
        },
        { test: /\.css$/, use: [CssPlugin.loader, 'css-loader'] },
        // Markers are many and small, and must be there when the signal is not.
        { test: /\.png$/, type: 'asset/inline' },
        { test: /\.ttf$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new DefinePlugin({
        __DEV__: !isProduction,
        'process.env.LIVE_RELOAD': Boolean(live),
      }),
      new HtmlPlugin({ template: 'public/index.html' }),
      new CssPlugin({ filename: 'static/[name].[contenthash].css' }),
      new CopyPlugin({
        patterns: [
          {
            from: 'public',
            globOptions: { ignore: ['**/index.html'] },
            noErrorOnMissing: true,
          },
        ],
      }),
      // It would serve the last build in place of the one just made.
      !live &&
        new GenerateSW({
          swDest: 'service-worker.js',
          navigateFallback: '/index.html',
          navigateFallbackDenylist: [/^\/(openapi\.json|health|ready)$/],
          exclude: [/\.(br|gz|txt)$/],
          maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
          inlineWorkboxRuntime: true,
          disableDevLogs: true,
          clientsClaim: true,
          skipWaiting: true,
        }),
      ...(isProduction ? precompression() : []),
    ],
    optimization: {
      minimizer: [
        new TerserPlugin({
          minify: TerserPlugin.swcMinify,
          extractComments: false,
        }),
      ],
    },
    performance: false,
    stats: 'errors-warnings',
  };
};
