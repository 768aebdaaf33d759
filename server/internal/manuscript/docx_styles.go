package manuscript

import (
	"strconv"
	"strings"

	"talewick/server/internal/prose"
)

const (
	// maxStyleDepth ends a cycle of basedOn references.
	maxStyleDepth   = 20
	maxStyleCount   = 10_000
	maxHeadingLevel = 9
)

// styleSheet holds the style elements by styleId.
type styleSheet map[string]*xmlNode

type paragraphStyle struct {
	isTitle         bool
	isListItem      bool
	hasBottomBorder bool
	// headingLevel is 0 for body text.
	headingLevel int
}

func (styles styleSheet) addStyle(style *xmlNode) {
	if id := style.getAttribute("styleId"); id != "" && len(styles) < maxStyleCount {
		styles[id] = style
	}
}

// findProperty returns the element at path in the style or in the nearest style that it is based on.
func (styles styleSheet) findProperty(styleID string, path ...string) *xmlNode {
	for range maxStyleDepth {
		style := styles[styleID]
		if property := style.findChild(path...); style == nil || property != nil {
			return property
		}
		styleID = style.findChild("basedOn").getAttribute("val")
	}
	return nil
}

func (styles styleSheet) resolveParagraphStyle(paragraph *xmlNode) paragraphStyle {
	styleID := getParagraphStyleID(paragraph)
	findProperty := func(path ...string) *xmlNode {
		if property := paragraph.findChild(path...); property != nil {
			return property
		}
		return styles.findProperty(styleID, path...)
	}
	// The names of built-in styles are English in every locale. Their ids are not.
	name := styles[styleID].findChild("name").getAttribute("val")
	if name == "" {
		name = styleID
	}
	name = strings.ToLower(strings.ReplaceAll(name, " ", ""))

	listID := findProperty("pPr", "numPr", "numId").getAttribute("val")
	border := paragraph.findChild("pPr", "pBdr", "bottom").getAttribute("val")
	style := paragraphStyle{
		isTitle:         name == "title",
		isListItem:      listID != "" && listID != "0",
		hasBottomBorder: border != "" && border != "nil" && border != "none",
	}
	if outlineLevel, err := strconv.Atoi(findProperty("pPr", "outlineLvl").getAttribute("val")); err == nil {
		style.headingLevel = outlineLevel + 1
	} else if suffix, isHeading := strings.CutPrefix(name, "heading"); isHeading {
		style.headingLevel, _ = strconv.Atoi(suffix)
	}
	if style.headingLevel < 0 || style.headingLevel > maxHeadingLevel {
		style.headingLevel = 0
	}
	return style
}

func (styles styleSheet) resolveRunStyle(run *xmlNode, paragraphStyleID string) prose.Span {
	characterStyleID := run.findChild("rPr", "rStyle").getAttribute("val")
	resolveToggle := func(name string) bool {
		if direct := run.findChild("rPr", name); direct != nil {
			return isEnabled(direct)
		}
		// Word inverts a toggle that both styles set: emphasis inside an italic quotation is upright.
		return isEnabled(styles.findProperty(paragraphStyleID, "rPr", name)) != isEnabled(styles.findProperty(characterStyleID, "rPr", name))
	}
	isRightToLeft := isEnabled(run.findChild("rPr", "rtl"))
	return prose.Span{
		Italic: resolveToggle("i") || (isRightToLeft && resolveToggle("iCs")),
		Bold:   resolveToggle("b") || (isRightToLeft && resolveToggle("bCs")),
	}
}

func getParagraphStyleID(paragraph *xmlNode) string {
	return paragraph.findChild("pPr", "pStyle").getAttribute("val")
}

func isEnabled(toggle *xmlNode) bool {
	value := toggle.getAttribute("val")
	return toggle != nil && value != "0" && value != "false" && value != "off"
}
