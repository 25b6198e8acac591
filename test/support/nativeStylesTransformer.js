// A Jest transformer that compiles a stylesheet to native styles, as NativeWind's Metro plugin does.
const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");

const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

function compileStylesheet(sourcePath, platform) {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", sourcePath],
    { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: "pipe" },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  return `require("nativewind").StyleSheet.registerCompiled(${JSON.stringify(styles)});`;
}

exports.createTransformer = ({ platform }) => {
  const codeByPath = {};
  const getCode = (sourcePath) =>
    (codeByPath[sourcePath] ??= compileStylesheet(sourcePath, platform));
  return {
    // The output depends on the class names in every source file, so it is its own cache key.
    getCacheKey: (_source, sourcePath) =>
      createHash("sha1").update(getCode(sourcePath)).digest("hex"),
    process: (_source, sourcePath) => ({ code: getCode(sourcePath) }),
  };
};
