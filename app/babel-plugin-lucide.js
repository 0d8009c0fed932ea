const fs = require('node:fs');
const path = require('node:path');

const PACKAGE = 'lucide-react-native';

// The package's own index says which file holds each name, aliases included.
const index = fs.readFileSync(
  path.join(path.dirname(require.resolve(PACKAGE)), `../esm/${PACKAGE}.mjs`),
  'utf8',
);
const fileOf = new Map(
  [...index.matchAll(/export \{(.+?)\} from '\.\/(icons\/[\w-]+)\.mjs'/g)].flatMap(
    ([, names, file]) => [...names.matchAll(/as (\w+)/g)].map(([, name]) => [name, file]),
  ),
);

/** Metro drops no unused exports, so each icon is imported from its own file. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(declaration) {
      const { source, specifiers, importKind } = declaration.node;
      if (source.value !== PACKAGE || importKind === 'type') {
        return;
      }
      const icons = specifiers.filter(specifier => specifier.importKind !== 'type');
      declaration.replaceWithMultiple(
        icons.map(({ imported, local }) => {
          if (!fileOf.has(imported?.name)) {
            throw declaration.buildCodeFrameError(`${local.name} is not an icon of ${PACKAGE}.`);
          }
          return types.importDeclaration(
            [types.importDefaultSpecifier(local)],
            types.stringLiteral(`${PACKAGE}/${fileOf.get(imported.name)}`),
          );
        }),
      );
    },
  },
});
