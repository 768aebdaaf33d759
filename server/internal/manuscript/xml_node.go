package manuscript

import (
	"encoding/xml"
	"errors"
	"io"
)

// These limits bound the memory for a highly compressed part. Real documents stay far below them.
const (
	maxTokenByteCount = 4 << 20
	maxNodeCount      = 500_000
	maxElementDepth   = 100
)

var errXMLTooComplex = errors.New("XML element exceeds maxNodeCount or maxElementDepth")

// xmlNode is an element, named without its namespace so that transitional and strict DOCX read alike.
type xmlNode struct {
	name       string
	attributes []xml.Attr
	text       []byte
	children   []*xmlNode
}

// findChild follows a path of element names. It accepts a nil node, and returns nil if an element is missing.
func (node *xmlNode) findChild(path ...string) *xmlNode {
	if node == nil || len(path) == 0 {
		return node
	}
	name, remainingPath := path[0], path[1:]
	for _, child := range node.children {
		if child.name == name {
			return child.findChild(remainingPath...)
		}
	}
	return nil
}

// getAttribute accepts a nil node, and returns "" if the attribute is missing.
func (node *xmlNode) getAttribute(name string) string {
	if node == nil {
		return ""
	}
	for _, attribute := range node.attributes {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

type xmlReader struct {
	decoder   *xml.Decoder
	input     *io.LimitedReader
	nodeCount int
}

// visitElements streams input and calls visit with each outermost element of the given name, so that
// only one such element is in memory at a time.
func visitElements(input io.Reader, name string, visit func(*xmlNode)) error {
	reader := xmlReader{input: &io.LimitedReader{R: input}}
	reader.decoder = xml.NewDecoder(reader.input)
	for depth := 0; depth <= maxElementDepth; {
		token, err := reader.readToken()
		if errors.Is(err, io.EOF) && reader.input.N > 0 {
			return nil
		}
		if err != nil {
			return err
		}
		switch token := token.(type) {
		case xml.StartElement:
			if token.Name.Local != name {
				depth++
				continue
			}
			reader.nodeCount = 0
			node, err := reader.readNode(token, depth)
			if err != nil {
				return err
			}
			visit(node)
		case xml.EndElement:
			depth--
		}
	}
	return errXMLTooComplex
}

func (reader *xmlReader) readToken() (xml.Token, error) {
	reader.input.N = maxTokenByteCount
	return reader.decoder.Token()
}

func (reader *xmlReader) readNode(start xml.StartElement, depth int) (*xmlNode, error) {
	if reader.nodeCount += 1 + len(start.Attr); reader.nodeCount > maxNodeCount || depth > maxElementDepth {
		return nil, errXMLTooComplex
	}
	node := &xmlNode{name: start.Name.Local, attributes: start.Attr}
	for {
		token, err := reader.readToken()
		if err != nil {
			return nil, err
		}
		switch token := token.(type) {
		case xml.StartElement:
			child, err := reader.readNode(token, depth+1)
			if err != nil {
				return nil, err
			}
			node.children = append(node.children, child)
		case xml.CharData:
			node.text = append(node.text, token...)
		case xml.EndElement:
			return node, nil
		}
	}
}
