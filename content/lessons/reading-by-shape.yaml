title: Reading by shape
durationMin: 8
steps:
  - title: Three anchors
    text: >-
      In a flowing tune there is no time to work out every note. Know three at sight: open A on the
      middle line, middle C at the clef, and E on the top line. Every other note is a short way from
      one of them.
    example:
      abc: '!0!A, "_A:1"!2!C "_A:4"!1!E2 |'
      clef: tenor
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: Shapes do not change
    text: >-
      Steps and skips look the same in every clef. Name the first note of a group and read the rest
      as a shape. Here is G with two skips up, then C with two steps down.
    example:
      abc: '(G,/B,/D/) (C/B,/A,/) | G,3 |'
      clef: tenor
      key: G
      meter: 6/8
      tempo: 40
  - title: Start from an anchor
    text: The first note is middle C. Follow the shape. Where does it end?
    example:
      abc: 'C A, G,2 |'
      clef: tenor
      key: G
      description: >-
        Tenor clef, one sharp. Notes on the fourth line, the middle line and in the second space.
    question:
      choices: [E, F sharp, G, A]
      answer: G
      hint: One skip down, from line to line, and then one step down.
      explanation: C skips down to A, which steps down to G.
  - title: Look ahead
    text: >-
      A long note is reading time. While you hold it, move your eyes to the next group and decide
      where your hand must be. Here the open A gives you time to see the top-line E coming.
    example:
      abc: '!0!A,3/2 ("_A:4"!1!E/!3!F/!4!G/) | !1!E3 |'
      clef: tenor
      key: G
      meter: 6/8
      tempo: 40
    selfCheck:
      - My eyes reach the next group before my bow does.
exercise:
  score: river-song
  text: >-
    Each beat is either one long note or one three-note shape. Try the piece once without listening
    to it first, and keep going whatever happens.
