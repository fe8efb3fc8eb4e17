import { html, type Html } from '@boxturtle/domain';
import type { Drawing, Shape } from './drawing';

function renderShape(shape: Shape): Html {
  switch (shape.type) {
    case 'rect': {
      const { x, y, width, height, rx, fill } = shape;
      return html`<rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        rx="${rx}"
        fill="${fill}"
      />`;
    }
    case 'path': {
      const { d, transform, fill, stroke } = shape;
      return html`<path d="${d}" transform="${transform}" fill="${fill}" stroke="${stroke}" />`;
    }
    case 'text': {
      const { x, y, fontSize, fontWeight, textAnchor, fill, text } = shape;
      const style = `font-size: ${fontSize}px; font-weight: ${fontWeight}; text-anchor: ${textAnchor}`;
      return html`<text x="${x}" y="${y}" fill="${fill}" style="${style}">${text}</text>`;
    }
  }
}

export function renderDrawing({ width, height, description, shapes }: Drawing): Html {
  return html`<svg
    role="img"
    aria-label="${description}"
    width="100%"
    height="100%"
    viewBox="0 0 ${width} ${height}"
    style="display: block"
  >
    ${shapes.map(renderShape)}
  </svg>`;
}
