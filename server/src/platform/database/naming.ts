import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type IdentifierNode,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  type PostgresPool,
} from 'kysely';

/** Kysely's plugin copies a query's whole tree to rename it. Here the compiler renames instead. */
class Naming extends CamelCasePlugin {
  override transformQuery = ({ node }: PluginTransformQueryArgs) => node;
  inDatabase = (name: string) => this.snakeCase(name);
}

const naming = new Naming({ maintainNestedObjectKeys: true });

class RenamingCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ name }: IdentifierNode): void {
    this.append(this.sanitizeIdentifier(naming.inDatabase(name)));
  }
}

class RenamingDialect extends PostgresDialect {
  override createQueryCompiler = () => new RenamingCompiler();
}

/** Names are in camel case in the code, and in snake case in the database. */
export const camelCased = (pool: PostgresPool): KyselyConfig => ({
  dialect: new RenamingDialect({ pool }),
  plugins: [naming],
});
