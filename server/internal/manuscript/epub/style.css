h1 {
  margin: 2em 0 1.5em;
  font-size: 1.5em;
  text-align: center;
}

p {
  margin: 0;
}

p + p {
  text-indent: 1.5em;
}

hr {
  width: 20%;
  margin: 1.5em auto;
}

.title-page,
.cover {
  text-align: center;
}

.cover img {
  max-width: 100%;
  max-height: 100%;
}
