title: Tuning safely
durationMin: 9
steps:
  - title: The two low strings
    text: >-
      G lies next to D, and C is the thickest, on your right. On the staff, G is the bottom line and
      C hangs below on two short extra lines. Listen to all four, from the top down. This is the
      order in which you tune them.
    teaches: [note:G2, note:C2]
    example:
      abc: 'A, z D, z | G,, z C,, z |'
      show: [staff, fingerboard]
      focus: 3
  - title: Fine tuners for small changes
    text: >-
      Flat means too low and sharp means too high. The tuner measures the gap in cents, 100 from one
      piano key to the next. Within 25 cents, use the fine tuner. Looking at the screw’s head,
      clockwise raises the pitch. If it runs out of travel, unscrew it and use the peg.
    illustration: tailpiece
  - title: Pegs for large changes
    text: >-
      Turn the cello toward you, keeping your face well back from the strings. Trace the string to
      its peg with a finger. Loosen a touch first, and pluck to hear that the right string moves.
      Then roll the top of the peg away from you to raise it, pressing inward so that it grips.
    illustration: pegbox
  - title: When to stop
    text: >-
      A string breaks when it is pulled well past its note, so turn a little at a time and keep
      plucking. Suppose you turn a peg and the pitch does not change. What should you do?
    question:
      choices: [Turn it further, Stop and check the peg, Pluck harder]
      answer: Stop and check the peg
      hint: A peg always tightens something. If it is not this string, which is it?
      explanation: >-
        You may be tightening a different string. Turn the peg back and trace the string again.
  - title: Tune all four
    text: >-
      Tune A, D, G and C, one string at a time with the others silent. A pluck starts a little
      sharp, so let it ring and watch the needle settle. Then check A again, because each string
      pulls a little on the rest. Do this every time you take the cello out.
    hasTunerLink: true
    selfCheck:
      - Each peg holds when I let go.
      - From the side, the bridge still stands upright. If it leans, I will ask the shop to set it.
exercise:
  score: bell-tower
  text: >-
    Pluck your way down the four strings like a peal of bells, and silence each one in the rest. An
    arrow under an amber note points up for sharp, down for flat, left for early and right for late.
    Sharp or flat means that the string needs tuning; it is not your playing.
