import { XMLParser } from 'fast-xml-parser';

const ATTRIBUTES = ':@';
const TEXT = '#text';

const parser = new XMLParser({
    preserveOrder: true,
    removeNSPrefix: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    ignorePiTags: true,
    parseTagValue: false,
    // Numeric references such as &#228; are decoded only with this.
    htmlEntities: true,
});

/** An element, named without its namespace prefix. A path is child names joined by "/". */
class XmlElement {
    constructor({ [ATTRIBUTES]: attributes = {}, ...tag }) {
        const [[name, content]] = Object.entries(tag);
        this.name = name;
        this.attributes = attributes;
        this.children = content.filter((node) => !(TEXT in node)).map((node) => new XmlElement(node));
        this.value = content
            .map((node) => node[TEXT] ?? '')
            .join('')
            .trim();
    }

    /** Every element at the path, in document order. */
    all(path) {
        return path
            .split('/')
            .reduce(
                (found, name) =>
                    found.flatMap(({ children }) => children.filter((child) => child.name === name)),
                [this],
            );
    }

    /** The first element at any of the paths, or null. */
    first(...paths) {
        return paths.flatMap((path) => this.all(path))[0] ?? null;
    }

    /** The first text that is not empty at any of the paths, or null. */
    text(...paths) {
        return paths.flatMap((path) => this.all(path)).find(({ value }) => value)?.value ?? null;
    }
}

/**
 * The root element of a stranger's XML. Null if the text is not well-formed, or has a DOCTYPE, which is the
 * only place where entities can be declared.
 */
export function parseXml(text) {
    if (/<!(DOCTYPE|ENTITY)/i.test(text)) return null;
    try {
        return new XmlElement({ document: parser.parse(text.trim(), true) }).children[0] ?? null;
    } catch {
        return null;
    }
}
