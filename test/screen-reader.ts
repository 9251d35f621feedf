import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function isHostElement(node) {
  return typeof node.type === 'string';
}

/** Includes read-only accessibility elements, at which a screen reader also stops. */
function isControl({ type, props }) {
  const handler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return type === 'TextInput' || Boolean(props.accessible || handler);
}

function getVisibleText(node) {
  if (typeof node === 'string') return node;
  return isHiddenFromAccessibility(node) ? '' : node.children.map(getVisibleText).join('');
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function listControlViolations(control) {
  const { type, props } = control;
  const isTextInput = type === 'TextInput';
  const role = isTextInput ? 'textbox' : (props.role ?? props.accessibilityRole);
  const name = props['aria-label'] ?? props.accessibilityLabel ?? getVisibleText(control);

  return [
    !role && 'has no role',
    !name && 'has no name',
    !(isTextInput || props.accessible) && 'is not an accessibility element',
    hasAccessibleAncestor(control) && 'is nested in an accessibility element',
  ]
    .filter(Boolean)
    .map((violation) => `${role ?? type} "${name}" ${violation}`);
}

/** Describes each control on screen that a screen reader could not reach, or could not name. */
export function listAccessibilityViolations() {
  const controls = screen.root
    .findAll((node) => isHostElement(node) && isControl(node))
    .filter((control) => !isHiddenFromAccessibility(control));
  return controls.length > 0 ? controls.flatMap(listControlViolations) : ['no reachable control'];
}
