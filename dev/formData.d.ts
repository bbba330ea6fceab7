// The DOM types, which the preview needs, shadow React Native's FormData.
// This restores its overload for a file that is identified by a URI.
interface FormData {
  append(name: string, file: {uri: string; name: string; type: string}): void;
}
