// Each parser normalizes a declaration, so that equal strings mean matching signatures.
// Parameter names are omitted, because they need not match.

const KOTLIN_TYPE_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(parameter => parameter !== '');
}

/** `declaration` is a type and a name, such as `@Nullable String text`. */
function convertJavaType(declaration: string): string {
  const javaType = declaration.split(/\s+/).slice(-2)[0];
  const kotlinType = KOTLIN_TYPE_BY_JAVA_TYPE[javaType] ?? javaType;
  return declaration.includes('@Nullable') ? `${kotlinType}?` : kotlinType;
}

/** Returns the abstract methods of a generated spec class, in Kotlin's notation. */
export function parseJavaSignatures(source: string): string[] {
  return [
    ...source.matchAll(/public abstract ([^(){}]+ (\w+))\(([^)]*)\);/g),
  ].map(([, declaration, name, parameterList]) => {
    const parameterTypes = splitParameters(parameterList).map(convertJavaType);
    return `${name}(${parameterTypes.join(', ')}): ${convertJavaType(declaration)}`;
  });
}

/** Returns the overriding functions. One without a return type is taken to return `Unit`. */
export function parseKotlinSignatures(source: string): string[] {
  return [
    ...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g),
  ].map(([, name, parameterList, returnType = 'Unit']) => {
    const parameterTypes = splitParameters(parameterList).map(
      parameter => parameter.split(': ')[1],
    );
    return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
  });
}

/** Returns the instance methods that `source` declares or defines. */
export function parseObjectiveCSignatures(source: string): string[] {
  return [...source.matchAll(/^- (\([^;{]+)/gm)].map(([, declaration]) =>
    declaration
      .replace(/:\s*(\([^)]+\))\s*\w+/g, ':$1')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

export function findMissingSignatures(
  expected: string[],
  actual: string[],
): string[] {
  if (expected.length === 0) {
    throw new Error('The generated spec has no method signatures');
  }
  return expected.filter(signature => !actual.includes(signature));
}
